import { useRef, useState, type ReactNode, type RefCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, TextInput } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { KeyboardContent } from '@/components/form/FormScreen';
import { Input } from '@/components/form/Input';
import { RecordSyncBanner } from '@/components/sync/SyncBanners';
import { useVisitDraft } from '@/hooks/useVisitDraft';
import type { Activity } from '@/services/api/types';
import { buildRequiredText, MAX_NOTES_LENGTH } from '@/utils/validation';

import { CheckOutSheet } from './CheckOutSheet';
import { VisitLocation } from './VisitLocation';
import { VisitPhotos } from './VisitPhotos';

const resultSchema = buildRequiredText(MAX_NOTES_LENGTH);

interface RunningVisitProps {
  visit: Activity;
  ref: RefCallback<ScrollView>;
  /** The cards below the result. */
  children: ReactNode;
}

/** What a visit's owner sees between check-in and check-out. */
export function RunningVisit({ visit, ref, children }: RunningVisitProps) {
  const { t } = useTranslation();
  const [draft, changeDraft] = useVisitDraft(visit);
  const [hasTriedCheckOut, setHasTriedCheckOut] = useState(false);
  const [isCheckingOut, setIsCheckingOut] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const { data: result, error } = resultSchema.safeParse(draft);
  const errorCode = hasTriedCheckOut ? error?.issues[0].message : undefined;

  function startCheckOut(): void {
    setHasTriedCheckOut(true);
    if (result) setIsCheckingOut(true);
    else inputRef.current?.focus();
  }

  return (
    <>
      <KeyboardContent
        ref={ref}
        footer={<Button icon="exit-outline" label={t('visits.checkOut')} onPress={startCheckOut} />}
      >
        <RecordSyncBanner recordId={visit.id} />
        <VisitLocation visit={visit} isOnSite />
        <Card title={t('fields.result')}>
          <Input
            ref={inputRef}
            kind="multiline"
            label={t('fields.result')}
            isLabelHidden
            placeholder={t('visits.resultPlaceholder')}
            value={draft}
            onChangeText={changeDraft}
            errorCode={errorCode}
            errorText={errorCode === 'required' ? t('visits.resultRequired') : undefined}
          />
          <VisitPhotos visit={visit} />
        </Card>
        {children}
      </KeyboardContent>
      {isCheckingOut && result && (
        <CheckOutSheet visit={visit} result={result} onClose={() => setIsCheckingOut(false)} />
      )}
    </>
  );
}
