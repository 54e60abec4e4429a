import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Logo } from '../../components/Logo';
import { SectionLabel } from '../../components/SectionLabel';
import { useStrings } from '../../hooks/useStrings';
import { EDGE_HEIGHT, SPACING } from '../../theme/metrics';

const TILE_SIZE = 54;

function PathItem({
  label,
  children,
}: Readonly<{ label: string; children: ReactNode }>): ReactElement {
  return (
    <View style={styles.item}>
      <View style={styles.icon}>{children}</View>
      <AppText variant="badge" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

function PathSeparator(): ReactElement {
  return (
    <View style={styles.separator}>
      <Icon name="chevron-forward" color="textTertiary" />
    </View>
  );
}

/** An illustration of where the two switches are in system Settings. */
export function SettingsPath(): ReactElement {
  const { path } = useStrings().setup;
  return (
    <Card accessible>
      <SectionLabel>{path.label}</SectionLabel>
      <View style={styles.path}>
        <PathItem label={path.settings}>
          <IconTile size={TILE_SIZE}>
            <Icon name="cog" size={32} />
          </IconTile>
        </PathItem>
        <PathSeparator />
        <PathItem label="Pimdai">
          <Logo size={TILE_SIZE + EDGE_HEIGHT} />
        </PathItem>
        <PathSeparator />
        <PathItem label={path.keyboards}>
          <IconTile size={TILE_SIZE}>
            <Icon name="keypad" size={26} />
          </IconTile>
        </PathItem>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  path: { flexDirection: 'row' },
  item: { flex: 1, alignItems: 'center' },
  icon: { height: TILE_SIZE + SPACING.md },
  label: { textAlign: 'center' },
  separator: { height: TILE_SIZE, justifyContent: 'center' },
});
