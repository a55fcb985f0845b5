import { useEffect, useEffectEvent, useState, type ReactNode, type Ref } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardStickyView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button, ButtonRow } from '@/components/common/Button';
import { goBack, Hero } from '@/components/common/Hero';
import { Screen, ScreenFooter, useBottomOffset } from '@/components/common/Screen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { PAGE_GUTTER } from '@/theme/tokens';

import { DiscardGuard } from './DiscardGuard';
import { FieldScrollView } from './FieldScrollView';

interface KeyboardContentProps {
  children: ReactNode;
  footer: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolling inputs and a footer, both of which stay above the keyboard. */
export function KeyboardContent({ children, footer, refreshControl, ref }: KeyboardContentProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <FieldScrollView ref={ref} bottomOffset={footerHeight + PAGE_GUTTER} refreshControl={refreshControl}>
        {children}
      </FieldScrollView>
      <KeyboardStickyView offset={{ opened: useBottomOffset() - PAGE_GUTTER }}>
        <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <ScreenFooter>{footer}</ScreenFooter>
        </View>
      </KeyboardStickyView>
    </>
  );
}

interface FormScreenProps<Values extends FieldValues, Output, Result> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel?: string;
  /** Asked before `onSave`. False keeps the form open and unsaved. */
  confirmSave?: (values: Output) => Promise<boolean>;
  onSave: (values: Output) => Promise<Result>;
  /** Navigates after a save, once the discard guard is off. Defaults to going back. */
  onSaved?: (result: Result) => void;
  /** A second button beside Save. */
  secondaryButton?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output, Result>(
  props: FormScreenProps<Values, Output, Result>,
) {
  const {
    title,
    subtitle,
    form,
    saveLabel,
    confirmSave,
    onSave,
    onSaved = goBack,
    secondaryButton,
    actions,
    children,
  } = props;
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const [outcome, setOutcome] = useState<{ result: Result } | null>(null);
  const submission = useFormSubmit(form, async (values) => {
    if (confirmSave && !(await confirmSave(values))) return;
    setOutcome({ result: await onSave(values) });
  });

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (outcome) handleSaved(outcome.result);
  }, [outcome]);

  const footer = (
    <ButtonRow>
      {secondaryButton}
      <Button
        label={saveLabel ?? t('common.save')}
        isLoading={submission.isRunning || outcome !== null}
        onPress={submission.run}
        className="flex-1"
      />
    </ButtonRow>
  );
  return (
    <Screen>
      <Hero title={title} subtitle={subtitle} actions={actions} />
      <KeyboardContent footer={footer}>{children}</KeyboardContent>
      <DiscardGuard hasUnsavedInput={isDirty && outcome === null} />
    </Screen>
  );
}
