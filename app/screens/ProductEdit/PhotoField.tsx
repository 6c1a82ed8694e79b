import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, type Option, OptionSheet, Text, Touchable } from '@/components';
import { makeStyles, radius, spacing, useTheme } from '@/config/theme';
import { ProductPhoto } from '@/screens/Checkout/ProductPhoto';
import { PhotoCaptureSheet } from '@/screens/PhotoCapture';

import type { ProductFormControl } from './schemas';
import type { PhotoUpload } from './usePhotoUpload';

const PHOTO_SIZE = 78;

export function PhotoField({ control, upload }: { control: ProductFormControl; upload: PhotoUpload }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { field } = useController({ control, name: 'photoUrl' });
  const [name, categoryId] = useWatch({ control, name: ['name', 'categoryId'] });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const actions = {
    camera: () => setIsCameraOpen(true),
    gallery: upload.pickFromGallery,
    remove: () => field.onChange(null),
  };
  const label = t(field.value ? 'catalog.photo.change' : 'catalog.photo.add');
  const options: Option<keyof typeof actions>[] = [
    { value: 'camera', label: t('catalog.photo.camera'), icon: 'camera-outline' },
    { value: 'gallery', label: t('catalog.photo.gallery'), icon: 'image-outline' },
  ];
  if (field.value) {
    options.push({ value: 'remove', label: t('catalog.photo.remove'), icon: 'delete-outline', isDestructive: true });
  }

  function renderContent(): ReactElement {
    if (upload.isUploading) {
      return <ActivityIndicator color={colors.muted} />;
    }
    return field.value ? (
      <ProductPhoto product={{ name, categoryId, photoUrl: field.value }} size={PHOTO_SIZE} />
    ) : (
      <>
        <Icon name="camera-plus-outline" size={26} color="primaryText" />
        <Text variant="caption" color="muted">
          {t('catalog.photo.label')}
        </Text>
      </>
    );
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={upload.isUploading}
        isDisabled={upload.isUploading}
        onPress={() => setIsMenuOpen(true)}
        style={styles.photo}
      >
        {renderContent()}
      </Touchable>
      <OptionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={label}
        options={options}
        onSelect={(action) => actions[action]()}
      />
      {isCameraOpen && <PhotoCaptureSheet onPhoto={upload.uploadPhoto} onClose={() => setIsCameraOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    marginTop: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
}));
