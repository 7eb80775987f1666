import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { joinDetails } from '../../i18n/joinDetails';
import type { BillingPlan } from '../../services/billing';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

interface PlanCardsProps {
  plans: BillingPlan[];
  selectedPlanId: string;
  onSelect: (planId: string) => void;
}

export function PlanCards({ plans, selectedPlanId, onSelect }: PlanCardsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={[layout.columns, styles.cards]}>
      {plans.map(({ id, period, price, monthlyPrice }) => {
        const name = t(`upgrade.plans.${period}.name`);
        const note = t(`upgrade.plans.${period}.note`, { monthlyPrice });
        return (
          <Tappable
            key={id}
            role="radio"
            aria-checked={id === selectedPlanId}
            label={joinDetails(name, price, note)}
            onPress={() => onSelect(id)}
            style={[styles.card, id === selectedPlanId && styles.selectedCard]}
          >
            <Typography variant="caption" color="textSecondary">
              {name}
            </Typography>
            <Typography variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {price}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              {note}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cards: { marginBottom: SPACING.xs },
  card: {
    flex: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
