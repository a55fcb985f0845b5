import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInput } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Chip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Input } from '@/components/form/Input';
import type { User } from '@/services/api/types';
import { filterUsersByName, findCaretIndex, findMentionQuery, insertMention } from '@/utils/mentions';

const MAX_SUGGESTION_COUNT = 12;
// A sheet dismisses the keyboard as it opens.
const FOCUS_DELAY_MS = 350;

interface MentionInputProps {
  initialText: string;
  users: User[];
  errorCode?: string;
  onChangeText: (text: string) => void;
  onPickUser: (user: User) => void;
}

function Suggestion({ user, detail, onPress }: { user: User; detail: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('feed.comments.mentionUser', { name: user.displayName })}
      onPress={onPress}
      className="min-h-11 max-w-64 flex-row items-center gap-2 rounded-full border border-border bg-card pl-1.5 pr-3.5"
    >
      <Avatar name={user.displayName} isRound size={31} />
      <View className="shrink">
        <Text variant="metaStrong" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="pill" color="muted" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

/** A text input that suggests `users` after "@". The suggestions are one line, so they fit above the keyboard. */
export function MentionInput({ initialText, users, errorCode, onChangeText, onPickUser }: MentionInputProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  // Controlled here: a sheet's portal would deliver the parent's value a render late, and drop keystrokes.
  const [{ text, caretIndex }, setDraft] = useState({ text: initialText, caretIndex: 0 });
  const query = findMentionQuery(text, caretIndex);
  const suggestions = query ? filterUsersByName(users, query.text).slice(0, MAX_SUGGESTION_COUNT) : [];
  const hasNoMatch = query !== null && suggestions.length === 0 && !query.text.includes(' ');

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function changeText(nextText: string, nextCaretIndex = findCaretIndex(text, nextText)): void {
    setDraft({ text: nextText, caretIndex: nextCaretIndex });
    onChangeText(nextText);
  }

  function startMention(): void {
    changeText(/\S$/.test(text) ? `${text} @` : `${text}@`);
    inputRef.current?.focus();
  }

  function pickUser(user: User): void {
    if (!query) return;
    changeText(insertMention(text, query, user), 0);
    onPickUser(user);
    inputRef.current?.focus();
  }

  function describeUser(user: User): string {
    const hasSharedName = users.some(
      ({ id, displayName }) => id !== user.id && displayName === user.displayName,
    );
    return hasSharedName ? user.email : t(`labels.role.${user.role}`);
  }

  return (
    <View className="gap-2">
      <Input
        ref={inputRef}
        kind="multiline"
        label={t('feed.comments.inputLabel')}
        isLabelHidden
        placeholder={t('feed.comments.placeholder')}
        value={text}
        errorCode={errorCode}
        onChangeText={(nextText) => changeText(nextText)}
      />
      <View className="min-h-11 flex-row items-center">
        {suggestions.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            className="-mx-4"
          >
            <View className="flex-row gap-2 px-4">
              {suggestions.map((user) => (
                <Suggestion
                  key={user.id}
                  user={user}
                  detail={describeUser(user)}
                  onPress={() => pickUser(user)}
                />
              ))}
            </View>
          </ScrollView>
        )}
        {hasNoMatch && (
          <Text variant="meta" color="muted" className="flex-1">
            {t(users.length === 0 ? 'feed.comments.noReaders' : 'feed.comments.noMatch')}
          </Text>
        )}
        {suggestions.length === 0 && !hasNoMatch && users.length > 0 && (
          <Chip icon="at" label={t('feed.comments.mention')} onPress={startMention} />
        )}
      </View>
    </View>
  );
}
