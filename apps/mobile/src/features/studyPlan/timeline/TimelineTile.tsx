import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../../components/layout';
import { Typography } from '../../../components/Typography';
import { useColors } from '../../../theme/theme';
import { RADIUS, SPACING, TEXT_STYLES, type ColorName } from '../../../theme/tokens';

export interface TileAppearance {
  fillColor: string;
  textColor: ColorName;
  icon: LucideIcon;
  /** As many lines are shown as the height allows. */
  details: string[];
}

interface TimelineTileProps extends TileAppearance {
  title: string;
  height: number;
}

export function TimelineTile({
  title,
  details,
  icon: Icon,
  fillColor,
  textColor,
  height,
}: TimelineTileProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const detailHeight = height / fontScale - TEXT_STYLES.bodyStrong.lineHeight;
  const detailCount = Math.max(0, Math.floor(detailHeight / TEXT_STYLES.caption.lineHeight));
  const remainingHeight = detailHeight - details.length * TEXT_STYLES.caption.lineHeight;
  const titleLineCount = remainingHeight >= TEXT_STYLES.bodyStrong.lineHeight + SPACING.sm ? 2 : 1;
  return (
    <View style={[layout.row, styles.tile, { height, backgroundColor: fillColor }]}>
      <View style={layout.fill}>
        <Typography variant="bodyStrong" color={textColor} numberOfLines={titleLineCount}>
          {title}
        </Typography>
        {details.slice(0, detailCount).map((detail, index) => (
          <Typography key={index} variant="caption" color={textColor} numberOfLines={1}>
            {detail}
          </Typography>
        ))}
      </View>
      <Icon size={20} color={colors[textColor]} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { paddingHorizontal: 14, borderRadius: RADIUS.md } });
