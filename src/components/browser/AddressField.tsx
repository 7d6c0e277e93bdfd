import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { CORNERS, MIN_TARGET_SIZE, ROW_GAP, SPACE } from '../../design/layout';
import { TEXT_STYLES } from '../../design/typography';
import { useSetting } from '../../hooks/appContext';
import { useBrowser, useBrowserState } from '../../hooks/browser/browserContext';
import { useTheme } from '../../hooks/useTheme';
import { BLANK_URL } from '../../lib/address/resolveAddress';
import { formatUrl, getDomain, parseLocalFileUrl, parseWebUrl } from '../../lib/urls';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

const FIELD_LABEL = 'Search or enter address';
/** The field shares one line with four buttons. */
const MAX_FONT_SCALE = 1.4;

/** Covers the full URL with its domain. Touches pass through to the input. */
function RestingLabel({ url }: { url: string }): ReactElement {
  const { colors } = useTheme();
  const isBlank = url === BLANK_URL;
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: colors.page }]}>
      <View style={[styles.label, { backgroundColor: colors.selectedFill }]}>
        <AppText
          color={isBlank ? 'supporting' : 'ink'}
          numberOfLines={1}
          // The end of a host name is the part that identifies the site.
          ellipsizeMode={parseWebUrl(url) ? 'head' : 'tail'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {isBlank ? FIELD_LABEL : getDomain(url)}
        </AppText>
      </View>
    </View>
  );
}

export function AddressField(): ReactElement {
  const { colors } = useTheme();
  const { store, openUrl, submitAddress } = useBrowser();
  const searchEngine = useSetting('searchEngine');
  const url = useBrowserState((state) => state.url);
  const draft = useBrowserState((state) => state.addressDraft);
  const inputRef = useRef<TextInput>(null);
  const isEditing = draft !== null;
  const text = draft ?? (url === BLANK_URL ? '' : formatUrl(url));

  useEffect(() => {
    if (!isEditing) inputRef.current?.blur();
  }, [isEditing]);

  function setDraft(addressDraft: string): void {
    store.setState({ addressDraft, refusedAddress: null });
  }

  function startEditing(): void {
    if (store.getState().addressDraft !== null) return;
    setDraft(text);
    // iOS applies `selectTextOnFocus` only in `focus()`, which is skipped once a tap has focused.
    if (Platform.OS === 'ios') inputRef.current?.setSelection(0, text.length);
  }

  function clearDraft(): void {
    inputRef.current?.focus();
    setDraft('');
  }

  function submitText(submittedText: string): void {
    // A local file is shown by its name, which must not be sent to the search engine.
    if (submittedText === parseLocalFileUrl(url)?.fileName) openUrl(url);
    else submitAddress(submittedText, searchEngine);
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.selectedFill }]}>
      <TextInput
        ref={inputRef}
        aria-label={FIELD_LABEL}
        placeholder={FIELD_LABEL}
        placeholderTextColor={colors.supporting}
        value={text}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        // The URL keyboard of iOS has no space bar.
        keyboardType={Platform.OS === 'ios' ? 'web-search' : 'url'}
        enterKeyHint="go"
        selectTextOnFocus
        submitBehavior="submit"
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={startEditing}
        onChangeText={setDraft}
        onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
        style={[styles.input, { color: colors.ink }]}
      />
      {!isEditing && <RestingLabel url={url} />}
      {!!draft && (
        <IconButton icon="x-circle" label="Clear address" color="supporting" onPress={clearDraft} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { ...CORNERS.field, flex: 1, flexDirection: 'row', overflow: 'hidden' },
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: ROW_GAP,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { flex: 1, justifyContent: 'center', paddingLeft: ROW_GAP, paddingRight: SPACE.xs },
});
