import { MAX_ID_PHOTO_BYTES } from '@wealth/domain/identity/documents';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button, FieldError, Icon, IconTile, Row, Text } from '../../components/ui';
import { CORNER, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import type { PickedFile } from '../../services/device/files';
import { pickIdPhoto, type PhotoSource } from '../../services/device/idPhoto';
import { Lead } from '../identity/Lead';

interface PhotoStepProps {
  photo: PickedFile | undefined;
  error: string | undefined;
  onChange(photo: PickedFile | undefined): void;
  onError(message: string): void;
}

const megabytes = MAX_ID_PHOTO_BYTES / 2 ** 20;

export function PhotoStep({ photo, error, onChange, onError }: PhotoStepProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  async function pick(source: PhotoSource): Promise<void> {
    try {
      const picked = await pickIdPhoto(source);
      if (picked && picked.bytes > MAX_ID_PHOTO_BYTES)
        onError(t('onboarding.photo.tooLarge', { megabytes }));
      else if (picked) onChange(picked);
    } catch {
      onError(t(source === 'camera' ? 'onboarding.photo.noCamera' : 'onboarding.photo.unreadable'));
    }
  }

  return (
    <>
      <Lead title={t('onboarding.photo.title')} message={t('onboarding.photo.message')} />
      {photo ? (
        <Image
          source={{ uri: photo.uri }}
          accessibilityLabel={t('onboarding.photo.preview')}
          contentFit="contain"
          cachePolicy="none"
          style={styles.frame}
          onError={() => {
            onChange(undefined);
            onError(t('onboarding.photo.unreadable'));
          }}
        />
      ) : (
        <View style={[styles.frame, styles.empty]}>
          <IconTile name="id-card-outline" size={64} />
          <Text variant="caption" tone="subtle">
            {t('onboarding.photo.formats', { megabytes })}
          </Text>
        </View>
      )}
      <FieldError message={error} />
      {Platform.OS !== 'web' && (
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('onboarding.photo.take')}
          onPress={() => pick('camera')}
        />
      )}
      <Button
        variant="secondary"
        icon="image-outline"
        label={t(photo ? 'onboarding.photo.chooseAnother' : 'onboarding.photo.choose')}
        onPress={() => pick('library')}
      />
      <Row align="flex-start">
        <Icon name="lock-closed-outline" size={16} />
        <Text variant="caption" tone="subtle">
          {t('onboarding.photo.privacy')}
        </Text>
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: 1.586,
    borderRadius: CORNER.card,
    backgroundColor: colors.card,
  },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.hairline,
  },
}));
