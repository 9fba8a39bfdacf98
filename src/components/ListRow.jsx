import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

/** A row of a `RowGroup` or a sheet. A pressable row without `trailing` ends in a chevron. */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  children,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress && (() => onPress())} style={styles.row} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column gap="none" isFlexible>
        {Boolean(title) && (
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
        {children}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" size={22} />)}
    </Container>
  );
}

/** A row that is a checkbox, or a radio button with `role="radio"`. */
export function ChoiceRow({ role = 'checkbox', isSelected, ...props }) {
  const [selectedIcon, unselectedIcon] =
    role === 'radio'
      ? ['radiobox-marked', 'radiobox-blank']
      : ['checkbox-marked', 'checkbox-blank-outline'];
  const indicator = isSelected ? (
    <Icon name={selectedIcon} size={24} color="primary" />
  ) : (
    <Icon name={unselectedIcon} size={24} />
  );
  return <ListRow role={role} aria-checked={isSelected} trailing={indicator} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
});
