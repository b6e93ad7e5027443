// Imports a picture for an image widget.
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { FieldFrame, type FieldProps } from '../../../../components/fields/FieldFrame';
import { useAppServices } from '../../../../hooks/useAppServices';

interface ImageFieldProps extends FieldProps {
  hasImage: boolean;
  onChange(imageHash: string): void;
}

export function ImageField({ hasImage, onChange, ...frameProps }: ImageFieldProps): ReactElement {
  const { t } = useTranslation();
  const { images, feedback } = useAppServices();
  const [isBusy, setIsBusy] = useState(false);
  // A change of selection unmounts this field, and the image must not go to the new selection.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function importImage(): Promise<void> {
    setIsBusy(true);
    try {
      const imageHash = await images.importImage();
      if (imageHash && isMounted.current) onChange(imageHash);
    } catch (error) {
      feedback.showError(error);
    }
    setIsBusy(false);
  }

  return (
    <FieldFrame {...frameProps}>
      <Button
        variant="secondary"
        icon="add-photo-alternate"
        label={t(hasImage ? 'designer.properties.replaceImage' : 'designer.properties.chooseImage')}
        isBusy={isBusy}
        onPress={importImage}
      />
    </FieldFrame>
  );
}
