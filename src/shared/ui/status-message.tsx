import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { Heading, Text } from './text';
import { SPACE } from './theme';
import { TreeRings } from './tree-rings';

type StatusMessageProps = { title: string; body: string; children?: ReactNode };

/** An empty or error state. `children` is its action. */
export function StatusMessage({ title, body, children }: StatusMessageProps): ReactNode {
  return (
    <Column gap="lg" style={styles.container}>
      <TreeRings size={132} ringCount={8} highlightedCount={2} />
      <Heading variant="title" isCentered>
        {title}
      </Heading>
      <Text color="textMuted" isCentered>
        {body}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
});
