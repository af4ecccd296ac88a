import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, useLayout, useTheme } from '../../hooks/ui';
import {
  Gradient,
  IconButton,
  Logo,
  OnHeaderContext,
  Row,
  Spinner,
  Stack,
  Text,
  useSystemBack,
} from '../ui';
import { LanguageSwitch } from './LanguageSwitch';
import { LoginChoice } from './LoginChoice';

const CARD_WIDTH = 460;
const CARD_FROM = 600;

/** The frame of every page that leads to a sign-in, given as `signIn`. */
export function AuthPage({ title, subtitle, signIn, onBack, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, space } = useTheme();
  const insets = useSafeAreaInsets();
  const isCard = useLayout().width >= CARD_FROM;

  useSystemBack(onBack);

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <Gradient colors={colors.signIn} style={StyleSheet.absoluteFill} />

      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scroll}
      >
        <OnHeaderContext value>
          <View style={[styles.top, { paddingTop: insets.top + space.md }]}>
            <Row justify={onBack ? 'between' : 'end'}>
              {onBack && (
                <IconButton
                  icon="chevron-left"
                  label={t('Back')}
                  onPress={onBack}
                />
              )}
              <LanguageSwitch variant="onHeader" size="small" />
            </Row>

            <Stack
              gap="sm"
              align="center"
              justify={isCard ? 'end' : 'center'}
              style={styles.brand}
            >
              <Logo size={56} withName />
              <Text variant="lead" align="center">
                {t('Clean bins, right on schedule')}
              </Text>
            </Stack>
          </View>
        </OnHeaderContext>

        <Stack
          gap="lg"
          style={[
            styles.sheet,
            isCard ? styles.card : { paddingBottom: insets.bottom + space.xxl },
          ]}
        >
          <Stack gap="xs">
            <Text variant="title" level={1}>
              {title}
            </Text>
            {subtitle && <Text tone="muted">{subtitle}</Text>}
          </Stack>

          {signIn.isEntering ? (
            <Spinner label={t('Signing you in')} />
          ) : (
            children
          )}
        </Stack>

        {isCard && <View style={styles.below} />}
      </ScrollView>

      {signIn.logins && !signIn.isEntering && <LoginChoice {...signIn} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, shadow, space }) => ({
  page: { flex: 1 },
  scroll: { flexGrow: 1 },
  top: { flexGrow: 1, paddingHorizontal: space.lg },
  brand: { flexGrow: 1, paddingTop: space.sm, paddingBottom: space.xxxl },
  sheet: {
    padding: space.xxl,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    backgroundColor: colors.card,
  },
  card: {
    alignSelf: 'center',
    width: CARD_WIDTH,
    padding: space.xxxl,
    borderRadius: 30,
    ...shadow.raised,
  },
  below: { flexGrow: 1, minHeight: 48 },
}));
