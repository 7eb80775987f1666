import BookOpen from 'lucide-react-native/icons/book-open';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { ContentSection } from '../../../api/generatedApi';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { ListGroupCell } from '../../../components/ListGroup';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { useColors } from '../../../theme/theme';
import { SPACING, TEXT_STYLES } from '../../../theme/tokens';
import { CitationChips } from '../../materials/CitationChips';
import { openCitation } from '../../materials/openCitation';
import { getLeadingTerm, type ContentRow, type KeyTerm } from './contentRows.rules';
import { SelfCheckRow } from './SelfCheckRow';

const MAX_SECTION_CITATIONS = 4;
const SUBHEADING_ICONS = { keyTerms: KeyRound, selfChecks: CircleQuestionMark };

function Point({ text }: { text: string }): ReactNode {
  const term = getLeadingTerm(text);
  return (
    <View style={styles.point}>
      <Typography aria-hidden color="primaryText">
        •
      </Typography>
      <Typography selectable style={layout.fill}>
        <Text style={styles.term}>{term}</Text>
        {text.slice(term.length)}
      </Typography>
    </View>
  );
}

function PointsCard({ points }: Pick<ContentSection, 'points'>): ReactNode {
  return (
    <Card style={styles.pointsCard}>
      {points.map(({ text }, index) => (
        <Point key={index} text={text} />
      ))}
      <CitationChips
        citations={points.map(({ citation }) => citation)}
        maxCount={MAX_SECTION_CITATIONS}
        tone="neutral"
      />
    </Card>
  );
}

function Subheading({ name }: { name: keyof typeof SUBHEADING_ICONS }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const Icon = SUBHEADING_ICONS[name];
  return (
    <View style={[layout.row, styles.subheading]}>
      <Icon size={18} color={colors.textSecondary} />
      <Typography variant="button" role="heading" color="textSecondary">
        {t(`studySets.reader.${name}`)}
      </Typography>
    </View>
  );
}

function KeyTermRow({ term, definition, citation }: KeyTerm): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Tappable
      label={`${term}. ${definition}`}
      accessibilityHint={t('studySets.reader.sourceHint')}
      onPress={() => openCitation(citation)}
      style={styles.keyTerm}
    >
      <View style={layout.rowBetween}>
        <Typography variant="bodyStrong" color="primaryText" style={layout.fill}>
          {term}
        </Typography>
        <BookOpen size={16} color={colors.textSecondary} />
      </View>
      <Typography>{definition}</Typography>
    </Tappable>
  );
}

export function ContentRowView({
  row,
  classColor,
}: {
  row: ContentRow;
  classColor: string;
}): ReactNode {
  switch (row.type) {
    case 'heading':
      return (
        <View style={[layout.row, styles.heading]}>
          <Badge label={String(row.sectionNumber)} color={classColor} style={styles.number} />
          <Typography variant="title" role="heading" style={layout.fill}>
            {row.title}
          </Typography>
        </View>
      );
    case 'points':
      return <PointsCard points={row.points} />;
    case 'subheading':
      return <Subheading name={row.name} />;
    case 'keyTerm':
      return (
        <ListGroupCell isFirst={row.isFirst} isLast={row.isLast}>
          <KeyTermRow {...row.keyTerm} />
        </ListGroupCell>
      );
    case 'selfCheck':
      return <SelfCheckRow question={row.question} answer={row.answer} />;
  }
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  number: { minWidth: 28, justifyContent: 'center', paddingHorizontal: 6 },
  pointsCard: { paddingBottom: SPACING.md },
  point: { flexDirection: 'row', gap: SPACING.sm },
  term: { fontFamily: TEXT_STYLES.bodyStrong.fontFamily },
  subheading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingLeft: SPACING.xs },
  keyTerm: { gap: 2, paddingVertical: SPACING.md },
});
