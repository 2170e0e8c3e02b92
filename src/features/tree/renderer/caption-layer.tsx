import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { dataset } from '@/dataset/dataset';
import { getRelativeRole } from '@/dataset/relatives';
import { colors, fonts } from '@/theme';

import { getItemAt } from '../get-item-at';
import { getEdgePoints, treeLayout } from '../tree-layout';

import { getCenteredStyle, getNodeEmphasis, type TreeScene } from './node-appearance';
import { getOversampledStyle, oversampleLength } from './oversampling';

const WIDTH = 112;
const HEIGHT = 16;
/** From the parent's border to the caption's center, above the junction with the other parent. */
const PARENT_CAPTION_OFFSET = 13;

/** Legal and adoptive parents, whose line would otherwise read as descent by birth. */
const QUALIFIED_PARENT_EDGES = dataset.relationships.filter(
  ({ type, qualifier }) => type === 'parent_child' && qualifier !== undefined,
);

interface CaptionProps {
  text: string;
  x: number;
  y: number;
}

const Caption = memo(function Caption({ text, x, y }: CaptionProps): ReactElement {
  return (
    <View style={getCenteredStyle({ x, y }, WIDTH, HEIGHT)}>
      <View style={styles.content}>
        <View style={styles.pill}>
          <Text allowFontScaling={false} style={styles.text}>
            {text}
          </Text>
        </View>
      </View>
    </View>
  );
});

export function CaptionLayer({ scene }: { scene: TreeScene }): ReactElement {
  const { t } = useTranslation('figure');
  const isEmphasized = (figureId: string): boolean => getNodeEmphasis(figureId, scene) !== 'dimmed';

  const groupCaptions = treeLayout.captions.filter(({ figureIds }) => figureIds.some(isEmphasized));
  const parentCaptions = QUALIFIED_PARENT_EDGES.filter(
    ({ id, fromId, toId }) =>
      scene.graph.relationshipIds.has(id) && [fromId, toId].every(isEmphasized),
  ).map((edge) => {
    const [x, y] = getItemAt(getEdgePoints(edge.id), 0);
    return {
      text: t(`relativeRole.${getRelativeRole(edge, edge.fromId)}`),
      x,
      y: y + PARENT_CAPTION_OFFSET,
    };
  });

  return (
    <>
      {[...groupCaptions, ...parentCaptions].map(({ text, x, y }) => (
        <Caption key={`${x},${y}`} text={text} x={x} y={y} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: getOversampledStyle(WIDTH, HEIGHT),
  pill: {
    paddingHorizontal: oversampleLength(7),
    borderRadius: oversampleLength(HEIGHT / 2),
    backgroundColor: colors.surface,
  },
  text: {
    color: colors.textSecondary,
    fontFamily: fonts.sansMedium,
    fontSize: oversampleLength(10),
    lineHeight: oversampleLength(HEIGHT),
  },
});
