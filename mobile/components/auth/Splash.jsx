import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/ui';
import { Gradient, Logo } from '../ui';

export function Splash() {
  const { colors } = useTheme();

  return (
    <Gradient colors={colors.signIn} style={styles.splash}>
      <View testID="splash">
        <Logo size={88} />
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
