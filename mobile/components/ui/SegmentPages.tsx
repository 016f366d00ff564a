import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen as NativeScreen, ScreenContainer } from 'react-native-screens';
import { Column } from '../common/Layout';
import { OffscreenBoundary } from '../common/OffscreenBoundary';

const ACTIVITY_STATES = { detached: 0, onTop: 2 } as const;

type Props<Name> = {
  selectedName: Name;
  renderPage(name: Name): ReactNode;
};

/**
 * Shows the page of the selected segment. Like a tab, a page is mounted when first selected and
 * detached when left, so its rows are neither mounted nor measured again.
 */
export function SegmentPages<Name extends string>({ selectedName, renderPage }: Props<Name>) {
  const [visitedNames, setVisitedNames] = useState([selectedName]);
  if (!visitedNames.includes(selectedName)) setVisitedNames([...visitedNames, selectedName]);
  // The segments show the selection at once, while a new page is mounted after that paint.
  const mountedNames = useDeferredValue(visitedNames);

  return (
    <ScreenContainer style={styles.container}>
      {mountedNames.map((name) => (
        <NativeScreen
          key={name}
          activityState={ACTIVITY_STATES[name === selectedName ? 'onTop' : 'detached']}
          pointerEvents={name === selectedName ? 'box-none' : 'none'}
          style={StyleSheet.absoluteFill}
        >
          <Column fills collapsable={false} aria-hidden={name !== selectedName}>
            <OffscreenBoundary isOffscreen={name !== selectedName}>
              {renderPage(name)}
            </OffscreenBoundary>
          </Column>
        </NativeScreen>
      ))}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
