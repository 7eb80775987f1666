import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../src/components/Sheet';
import { Tappable } from '../../src/components/Tappable';
import { useColors } from '../../src/theme/theme';
import { useTestControls } from '../useTestControls';
import { AccountSection } from './AccountSection';
import { DeviceSection } from './DeviceSection';

export function DevMenu(): ReactNode {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);
  useTestControls();
  return (
    <>
      {/* The tab fits in the screen's margin, and is transparent in automated screenshots. */}
      <Tappable
        label="Dev menu"
        hitSlop={4}
        onPress={() => setIsVisible(true)}
        style={[styles.tab, navigator.webdriver && styles.transparent]}
      >
        <Wrench size={12} color={colors.onPrimary} />
      </Tappable>
      <Sheet isVisible={isVisible} title="Dev menu" onClose={() => setIsVisible(false)}>
        <AccountSection closeMenu={() => setIsVisible(false)} />
        <DeviceSection />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 16,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: 'rgba(97, 92, 110, 0.7)',
  },
  transparent: { opacity: 0 },
});
