import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { LinkButton } from '@/components/common/LinkButton';
import { Logo } from '@/components/common/Logo';
import { ModalBackground } from '@/components/common/ModalLayer';
import { useBottomOffset } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useAction } from '@/hooks/useAction';
import { useServices, useSession } from '@/hooks/useApp';
import { useErrorText } from '@/hooks/useErrorText';
import { ApiError, hasStatus } from '@/services/api/ApiError';
import { DARK_COLORS } from '@/theme/tokens';
import { ColorsContext } from '@/theme/useColors';

import { CompanySheet } from './CompanySheet';

export function SignInScreen() {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { companySlug: builtInSlug } = useServices();
  const signIn = useSession((session) => session.signIn);
  const lastCompanySlug = useSession((session) => session.lastCompanySlug);
  const [error, setError] = useState(useSession((session) => session.endingError));
  const [isAskingForCompany, setIsAskingForCompany] = useState(false);

  const signInAction = useAction(async (companySlug?: string) => {
    setError(null);
    try {
      await signIn(companySlug);
    } catch (failure) {
      const needsCompany =
        hasStatus(failure, 404) || (failure instanceof ApiError && failure.code === 'company_required');
      if (needsCompany && builtInSlug === null) setIsAskingForCompany(true);
      else setError(failure);
    }
  });

  return (
    <View className="flex-1 overflow-hidden bg-hero">
      <View className="absolute -right-44 -top-40 h-[460px] w-[460px] rounded-full bg-heroCircle" />
      <ModalBackground>
        <ScrollView
          contentContainerStyle={{
            flexGrow: 1,
            paddingTop: useSafeAreaInsets().top,
            paddingBottom: useBottomOffset() + 24,
          }}
        >
          <View className="grow justify-center gap-3.5 px-6 py-10">
            <Logo size={76} />
            <Text role="heading" variant="display" color="white">
              Quotaline
            </Text>
            <Text variant="input" color="heroMuted" className="mb-24 max-w-[300px] leading-[26px]">
              {t('session.tagline')}
            </Text>
          </View>
          <View className="gap-4 px-6">
            {Boolean(error) && (
              <ColorsContext value={DARK_COLORS}>
                <Banner tone="amber" icon="alert-circle-outline" text={describeError(error)} />
              </ColorsContext>
            )}
            <Button
              icon="business-outline"
              label={t('session.signIn')}
              isLoading={signInAction.isRunning}
              onPress={() => signInAction.run()}
            />
            <Text variant="meta" color="heroMuted" className="text-center">
              {t('session.signInHint')}
            </Text>
            {lastCompanySlug !== null && builtInSlug === null && (
              <View className="items-center">
                <LinkButton
                  color="white"
                  label={t('session.changeCompany')}
                  onPress={() => setIsAskingForCompany(true)}
                />
              </View>
            )}
          </View>
        </ScrollView>
      </ModalBackground>
      {isAskingForCompany && (
        <CompanySheet onChoose={signInAction.run} onClose={() => setIsAskingForCompany(false)} />
      )}
    </View>
  );
}
