import type { ReactNode } from 'react';

import { Column } from './layout';
import { Heading } from './text';
import { HERO_COLORS, RADIUS, SPACE } from './theme';
import { ColorsContext, createThemedStyles, useColors } from './theme-context';

export type CardTone = 'plain' | 'hero' | 'incomplete';

type CardProps = { tone?: CardTone; gap?: keyof typeof SPACE; testID?: string; children: ReactNode };

export function Card({ tone = 'plain', gap = 'lg', testID, children }: CardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column gap={gap} testID={testID} style={[styles.card, styles[tone]]}>
      <ColorsContext value={tone === 'hero' ? HERO_COLORS : colors}>{children}</ColorsContext>
    </Column>
  );
}

/** A card under a small heading. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column>
      <Heading variant="hintStrong" color="textMuted" style={useStyles().sectionTitle}>
        {title}
      </Heading>
      <Card>{children}</Card>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACE.lg, borderRadius: RADIUS.card, borderWidth: 1 },
  plain: { backgroundColor: colors.surface, borderColor: colors.border },
  hero: { backgroundColor: colors.hero, borderColor: colors.hero },
  incomplete: { backgroundColor: colors.warningSurface, borderColor: colors.warning, borderStyle: 'dashed' },
  sectionTitle: { paddingHorizontal: SPACE.xs },
}));
