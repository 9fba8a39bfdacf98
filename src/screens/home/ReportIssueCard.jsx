import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText, Button, Card, Column, IconTile, Touchable } from '../../components';
import { spacing } from '../../theme';
import { TRADES } from '../../utils/trades';

/** The way into a report: a tile for each trade, and a button for a user who is unsure of it. */
export function ReportIssueCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <Column gap="none">
        <AppText role="heading" variant="title">
          What needs fixing?
        </AppText>
        <AppText variant="caption">Get quotes from verified artisans nearby.</AppText>
      </Column>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        {Object.entries(TRADES).map(([category, { label, shortLabel, icon, tone }]) => (
          <Touchable
            key={category}
            onPress={() => navigation.navigate('ReportIssue', { category })}
            style={styles.tile}
          >
            <IconTile icon={icon} tone={tone} size={52} />
            <AppText variant="badge" align="center">
              {shortLabel ?? label}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
      <Button
        label="Report issue"
        icon="camera-plus-outline"
        onPress={() => navigation.navigate('ReportIssue')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  tiles: { gap: 10, paddingHorizontal: 13 },
  tile: { minWidth: 58, alignItems: 'center', gap: 6 },
});
