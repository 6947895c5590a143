import { useEffect, useState } from 'react';
import { AppState, Platform, View } from 'react-native';
import { themedStyles } from '../context/theme';
import { BrandMark } from './ui';

/** Hides balances from the picture that the phone takes for its app switcher. */
export function PrivacyCover() {
  const styles = useStyles();
  const [isAway, setAway] = useState(false);
  useEffect(() => {
    if (Platform.OS === 'web') return;
    const subscription = AppState.addEventListener('change', (state) =>
      setAway(state !== 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isAway ? (
    <View testID="privacy-cover" style={styles.cover}>
      <BrandMark size={96} />
    </View>
  ) : null;
}

const useStyles = themedStyles((colors) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.canvas,
  },
}));
