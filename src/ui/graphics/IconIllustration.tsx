import { StyleSheet, View } from 'react-native';

import type { IconName } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import type { Tone } from '../components/tones';
import { ContourTexture } from './ContourTexture';

const HEIGHT = 220;

/** An icon on contour lines, for an EmptyState that reports a failure or missing content. */
export function IconIllustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  return (
    <View style={styles.illustration}>
      <ContourTexture
        centerXRatio={0.5}
        centerY={HEIGHT / 2}
        radius={HEIGHT / 2}
        seed={2.2}
        opacity={0.4}
        faded
      />
      <IconTile icon={icon} tone={tone} size={72} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: HEIGHT,
  },
});
