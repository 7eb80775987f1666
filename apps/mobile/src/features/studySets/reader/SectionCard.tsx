import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ContentSection } from '../../../api/generatedApi';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Typography } from '../../../components/Typography';
import { createThemedStyles } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { CitationChip } from '../../materials/CitationChip';
import { listSectionCitations } from '../studySets.rules';
import { SelfCheckRow } from './SelfCheckRow';

function Subsection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.subsection}>
      <Typography variant="captionStrong" role="heading" color="textSecondary">
        {title}
      </Typography>
      {children}
    </View>
  );
}

export function SectionCard({ section }: { section: ContentSection }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { heading, points, keyTerms, selfChecks } = section;
  return (
    <Card style={styles.card}>
      <Typography variant="heading" role="heading">
        {heading}
      </Typography>
      {points.map(({ text }, index) => (
        <View key={index} style={styles.point}>
          <Typography aria-hidden color="primaryText">
            •
          </Typography>
          <Typography selectable style={layout.fill}>
            {text}
          </Typography>
        </View>
      ))}
      {keyTerms.length > 0 && (
        <Subsection title={t('studySets.reader.keyTerms')}>
          {keyTerms.map(({ term, definition }, index) => (
            <View key={index}>
              <Typography variant="bodyStrong">{term}</Typography>
              <Typography selectable color="textSecondary">
                {definition}
              </Typography>
            </View>
          ))}
        </Subsection>
      )}
      {selfChecks.length > 0 && (
        <Subsection title={t('studySets.reader.selfChecks')}>
          {selfChecks.map(({ question, answer }, index) => (
            // The list recycles this card, so the key must differ between sections.
            <SelfCheckRow key={`${index}/${question}`} question={question} answer={answer} />
          ))}
        </Subsection>
      )}
      <View style={[layout.wrap, styles.citations]}>
        {listSectionCitations(section).map((citation, index) => (
          <CitationChip key={index} citation={citation} tone="neutral" />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginTop: SPACING.md },
  point: { flexDirection: 'row', gap: SPACING.sm },
  subsection: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  citations: { marginVertical: -SPACING.xs },
}));
