import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { BrowserPhone } from '@/dev/browserPhone';
import { colors } from '@/theme';

import { describePhone, listPanelSections, type PanelSection } from './panelSections';

const REFRESH_INTERVAL_MS = 250;

function PanelContent({ phone }: { phone: BrowserPhone }): ReactNode {
  const [description, setDescription] = useState(() => describePhone(phone));
  useEffect(() => {
    const refresh = (): void => setDescription(describePhone(phone));
    return phone.services.clock.startInterval(refresh, REFRESH_INTERVAL_MS);
  }, [phone]);

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text style={styles.text}>{description}</Text>
      {listPanelSections(phone).map((section) => (
        <Section key={section.title} {...section} />
      ))}
    </ScrollView>
  );
}

function Section({ title, actions }: PanelSection): ReactNode {
  return (
    <View style={styles.section}>
      <Text style={[styles.text, styles.title]}>{title}</Text>
      {actions.map(({ label, run, isSelected }) => (
        <Pressable
          key={label}
          role="button"
          onPress={run}
          style={[styles.button, isSelected && styles.selectedButton]}
        >
          <Text style={styles.text}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

/** Controls the simulated phone from a corner of the browser window. */
export function DevPanel({ phone }: { phone: BrowserPhone }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.overlay}>
      <Pressable role="button" onPress={() => setIsOpen(!isOpen)} style={styles.button}>
        <Text style={styles.text}>{isOpen ? 'Close' : 'Dev'}</Text>
      </Pressable>
      {isOpen && <PanelContent phone={phone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 4, right: 4, maxHeight: '70%', alignItems: 'flex-end' },
  panel: { width: 300, marginTop: 4, borderRadius: 8, backgroundColor: colors.background },
  content: { padding: 8, gap: 8 },
  section: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  title: { width: '100%', fontWeight: 'bold' },
  text: { color: colors.text, fontSize: 11 },
  button: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.panel,
  },
  selectedButton: { backgroundColor: colors.primary },
});
