import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { IconTile } from '@/components/Common/IconTile';
import { layout } from '@/components/Common/layoutStyles';
import { Sheet } from '@/components/Common/Sheet';
import { SPACING } from '@/constants/designTokens';

import type { Article } from './articles';

interface Props {
  article: Article;
  onClose: () => void;
}

export function ArticleSheet({ article, onClose }: Props): ReactNode {
  return (
    <Sheet title={article.title} subtitle={article.summary} onClose={onClose}>
      {article.sections.map(({ icon, title, body }) => (
        <View key={title} style={styles.section}>
          <IconTile icon={icon} />
          <View style={layout.fill}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText variant="paragraph">{body}</AppText>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.xs },
});
