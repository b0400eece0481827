import {LIMITS} from '@fragrance-shop/rules';
import {useState} from 'react';
import {uploadPhoto} from '../../../queries/admin';
import {pickPhoto} from '../../../services/photoPicker';

/** Picks a photo, sends it, and adds its key to the form. `progress` is null between uploads. */
export function usePhotoUpload(form) {
  const [upload] = uploadPhoto.useMutation();
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);

  async function add() {
    setError(null);
    try {
      const file = await pickPhoto();
      if (file?.size > LIMITS.photoBytes) {
        setError({code: 'photo_too_large'});
      } else if (file) {
        setProgress(0);
        const {photoKey} = await upload({
          file,
          onProgress: setProgress,
        }).unwrap();
        const keys = new Set([...form.getValues('photoKeys'), photoKey]);
        form.setValue('photoKeys', [...keys], {shouldDirty: true});
      }
    } catch (failure) {
      setError(failure);
    }
    setProgress(null);
  }

  return {add, progress, error};
}
