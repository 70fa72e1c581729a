import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { Icon } from '@/components/Common/Icon';
import { IconTile } from '@/components/Common/IconTile';
import { layout } from '@/components/Common/layoutStyles';
import { ListRow } from '@/components/Common/ListRow';
import { COLORS } from '@/constants/designTokens';

import { getArticles, type Article } from './articles';
import { ArticleSheet } from './ArticleSheet';
import appConfig from '../../../app.json';

export function AboutCard(): ReactNode {
  const { t } = useTranslation();
  const [openArticle, setOpenArticle] = useState<Article | null>(null);

  return (
    <>
      <View style={[layout.card, layout.stack]}>
        {getArticles(t).map((article) => (
          <ListRow
            key={article.title}
            title={article.title}
            description={article.summary}
            leading={<IconTile icon={article.icon} />}
            trailing={<Icon name="chevron-right" color={COLORS.textMuted} />}
            onPress={() => setOpenArticle(article)}
          />
        ))}
      </View>
      <AppText variant="mono" style={layout.centeredText}>
        {t('settings.version', { version: appConfig.expo.version })}
      </AppText>
      {openArticle && <ArticleSheet article={openArticle} onClose={() => setOpenArticle(null)} />}
    </>
  );
}
