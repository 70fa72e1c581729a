import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { IconButton } from '@/components/Common/IconButton';
import { layout } from '@/components/Common/layoutStyles';
import { TextField } from '@/components/Common/TextField';
import { COLORS } from '@/constants/designTokens';
import { CODE_HEADER } from '@/domain/boardCode/codeFormat';

import type { ImportSource } from './useImportSource';

interface Props {
  source: ImportSource;
  onChangeText: (text: string) => void;
}

export function CodeField({ source, onChangeText }: Props): ReactNode {
  const { t } = useTranslation();

  if (source.isEditable) {
    return (
      <TextField
        label={t('import.code')}
        placeholder={`${CODE_HEADER} …`}
        value={source.text}
        isLabelHidden
        isMonospaced
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={onChangeText}
      />
    );
  }
  return (
    <View style={[layout.card, layout.row, styles.excerpt]}>
      <AppText variant="mono" numberOfLines={3} style={layout.fill}>
        {source.text}
      </AppText>
      <IconButton
        label={t('import.clear')}
        icon="close-circle-outline"
        variant="plain"
        color={COLORS.textMuted}
        onPress={() => onChangeText('')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: { paddingRight: 0, backgroundColor: COLORS.board },
});
