import {
  shareImage,
  type ShareImageInput,
  sharePlainPhoto,
  type SharePlainPhotoInput,
} from '../../utils/commands/photos/sharePhotos';
import { type Mutation, useCommand } from '../useCommand';

// Neither confirms a success: the share sheet does not tell whether the user shared or cancelled.

export function useShareImage(): Mutation<ShareImageInput> {
  return useCommand(shareImage, { writes: 'none' });
}

export function useSharePlainPhoto(): Mutation<SharePlainPhotoInput> {
  return useCommand(sharePlainPhoto, { writes: 'none' });
}
