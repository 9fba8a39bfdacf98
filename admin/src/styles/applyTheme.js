import { colors, radii, shadows, spacing } from '../../../src/theme';

/** Exposes the app's tokens as CSS variables: `colors.primaryTint` becomes `--color-primary-tint`. */
export function applyTheme(element) {
  function setVariables(prefix, tokens, unit = '') {
    for (const [name, value] of Object.entries(tokens)) {
      const suffix = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      element.style.setProperty(`--${prefix}-${suffix}`, `${value}${unit}`);
    }
  }

  setVariables('color', colors);
  setVariables('shadow', shadows);
  setVariables('space', spacing, 'px');
  setVariables('radius', radii, 'px');
}
