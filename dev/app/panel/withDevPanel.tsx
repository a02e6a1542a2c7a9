import { useState, type ComponentType } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DevPanel } from './DevPanel';

const styles = StyleSheet.create({
  // Narrow enough to sit in the gutter, where it covers none of the app's controls.
  handle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: 12,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#8883',
  },
});

/** Adds a handle at the right edge of the screen that opens the panel of stand-ins. */
export function withDevPanel(App: ComponentType) {
  const app = <App />;
  return function AppWithDevPanel() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        {app}
        <Pressable
          role="button"
          aria-label="Open the dev panel"
          hitSlop={{ left: 8 }}
          onPress={() => setIsOpen(true)}
          style={styles.handle}
        />
        {isOpen && (
          <SafeAreaProvider style={StyleSheet.absoluteFill}>
            <DevPanel onClose={() => setIsOpen(false)} />
          </SafeAreaProvider>
        )}
      </>
    );
  };
}
