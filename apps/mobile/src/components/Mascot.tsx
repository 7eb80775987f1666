import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import avatar from '../../assets/mascot/avatar.svg';
import celebrating from '../../assets/mascot/celebrating.svg';
import reading from '../../assets/mascot/reading.svg';
import sleeping from '../../assets/mascot/sleeping.svg';
import thinking from '../../assets/mascot/thinking.svg';
import worried from '../../assets/mascot/worried.svg';

const XML_BY_POSE = { avatar, celebrating, reading, sleeping, thinking, worried };

export type MascotPose = keyof typeof XML_BY_POSE;

const syntaxTreesByPose: Partial<Record<MascotPose, JsxAST | null>> = {};

function getSyntaxTree(pose: MascotPose): JsxAST | null {
  return (syntaxTreesByPose[pose] ??= parse(XML_BY_POSE[pose]));
}

export const Mascot = memo(function Mascot({
  pose,
  size,
}: {
  pose: MascotPose;
  size: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <SvgAst ast={getSyntaxTree(pose)} override={{ width: size, height: size }} />
    </View>
  );
});
