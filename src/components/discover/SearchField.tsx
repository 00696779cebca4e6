import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, type TextInput, View } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { COLORS, TYPE_SCALE } from '@/design-system/tokens';
import { useSearchActions } from '@/hooks/useSearchActions';
import { formatMessage } from '@/i18n/formatMessage';
import { cancelEditing, startEditing, useSearchStore } from '@/store/searchStore';
import { MAX_QUERY_LENGTH } from '@contract/limits';

const INPUT_STYLE = { minHeight: 50, fontSize: TYPE_SCALE.body.fontSize, color: COLORS.primary };

export function SearchField(): ReactNode {
  const typedText = useSearchStore((search) => search.typedText);
  const isScreenFocused = useIsFocused();
  const isEditing = useSearchStore((search) => search.isEditing) && isScreenFocused;
  const { submitSearch } = useSearchActions();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!isEditing) return inputRef.current?.blur();
    inputRef.current?.focus();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      cancelEditing();
      return true;
    });
    return () => subscription.remove();
  }, [isEditing]);

  const placeholder = formatMessage('discover.searchPlaceholder');
  return (
    <View className="px-margin pb-2.5">
      <Searchbar
        ref={inputRef}
        value={typedText}
        placeholder={placeholder}
        placeholderTextColor={COLORS.secondary}
        accessibilityLabel={placeholder}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        icon={isEditing ? 'arrow-left' : 'search'}
        searchAccessibilityLabel={formatMessage(
          isEditing ? 'discover.closeSearch' : 'discover.search',
        )}
        onIconPress={isEditing ? cancelEditing : startEditing}
        clearIcon="x"
        clearAccessibilityLabel={formatMessage('discover.clearSearch')}
        onClearIconPress={() => useSearchStore.setState({ submittedText: '' })}
        onFocus={startEditing}
        onChangeText={(text) => useSearchStore.setState({ typedText: text })}
        onSubmitEditing={() => submitSearch(typedText)}
        inputStyle={INPUT_STYLE}
      />
    </View>
  );
}
