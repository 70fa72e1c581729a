import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FITTED_LINE } from '@/components/Common/AppText';
import { IconButton } from '@/components/Common/IconButton';
import { layout } from '@/components/Common/layoutStyles';
import { MenuSheet, type MenuItem } from '@/components/Common/MenuSheet';
import { HEADER_HEIGHT } from '@/components/Common/ScreenHeader';
import { navigateBack, openExport } from '@/navigation';
import { useExportStore, type ExportView } from '@/store/useExportStore';

interface Props {
  title: string;
  counters: string;
  exportView: ExportView;
  /** The menu's items before and after Export. */
  leadingItems: MenuItem[];
  trailingItems?: MenuItem[];
  menuControls?: ReactNode;
  /** The mode switch or a status chip. */
  children: ReactNode;
}

export function BoardHeader({
  title,
  counters,
  exportView,
  leadingItems,
  trailingItems = [],
  menuControls,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const setExportView = useExportStore((state) => state.setView);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function exportBoard(): void {
    setExportView(exportView);
    openExport(exportView.scene.position.board.id);
  }
  const exportItem: MenuItem = { label: t('export.title'), icon: 'export-variant', onPress: exportBoard };

  return (
    <View style={styles.header}>
      <IconButton label={t('common.back')} icon="chevron-left" variant="plain" onPress={navigateBack} />
      <View style={[layout.fill, styles.titles]}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="counter" {...FITTED_LINE} minimumFontScale={0.65}>
          {counters}
        </AppText>
      </View>
      {children}
      <IconButton
        label={t('board.menu')}
        icon="dots-vertical"
        variant="plain"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('board.menu')}
          subtitle={title}
          items={[...leadingItems, exportItem, ...trailingItems]}
          onClose={() => setIsMenuOpen(false)}
        >
          {menuControls}
        </MenuSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  titles: { marginRight: 4 },
});
