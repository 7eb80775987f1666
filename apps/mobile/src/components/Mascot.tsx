import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import avatar from '../../assets/mascot/avatar.svg';
import celebrating from '../../assets/mascot/celebrating.svg';
import reading from '../../assets/mascot/reading.svg';
import sleeping from '../../assets/mascot/sleeping.svg';
import thinking from '../../assets/mascot/thinking.svg';
import worried from '../../assets/mascot/worried.svg';

const XML_BY_POSE = { avatar, celebrating, reading, sleeping, thinking, worried };

export type MascotPose = keyof typeof XML_BY_POSE;

export const Mascot = memo(function Mascot({
  pose,
  size,
}: {
  pose: MascotPose;
  size: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={XML_BY_POSE[pose]} width={size} height={size} />
    </View>
  );
});
