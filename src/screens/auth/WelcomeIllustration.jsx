import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, radii } from '../../theme';

/** A bungalow with its water tank, behind the escrow shield. */
export function WelcomeIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        viewBox="0 0 328 200"
        preserveAspectRatio="xMidYMax meet"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx="276" cy="44" r="20" fill={colors.primary} opacity={0.18} />
        <Path
          d="M196 34h36M210 22h14M92 30h28"
          stroke={colors.surface}
          strokeWidth="12"
          strokeLinecap="round"
        />
        <G stroke={colors.text} strokeWidth="3" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M32 88l-5 112M60 88l5 112M31 104l31 38H30l34 42" fill="none" />
          <Rect x="26" y="48" width="40" height="40" rx="9" fill={colors.text} />
          <Path d="M40 44h12M22 88h48" />
          <Path d="M33 62h26M33 74h26" stroke={colors.textSecondary} strokeWidth="2" />
          <Rect x="92" y="108" width="160" height="96" fill={colors.surface} />
          <Path d="M78 110l50-50h88l50 50z" fill={colors.primary} />
          <Rect x="108" y="130" width="42" height="36" rx="3" fill={colors.escrowTint} />
          <Path d="M129 130v36M108 148h42" />
          <Rect x="168" y="130" width="36" height="76" rx="3" fill={colors.primaryText} />
        </G>
        <Circle cx="195" cy="168" r="2.5" fill={colors.surface} />
        <Path
          d="M266 100l38 14v28c0 24-16 40-38 48-22-8-38-24-38-48v-28z"
          fill={colors.escrow}
          stroke={colors.surface}
          strokeWidth="5"
          strokeLinejoin="round"
        />
        <Path
          d="M255 160v-32l22 32v-32M248 140h36M248 149h36"
          fill="none"
          stroke={colors.surface}
          strokeWidth="4"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 140,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
});
