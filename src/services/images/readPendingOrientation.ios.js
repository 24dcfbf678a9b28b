import { UPRIGHT_ORIENTATION } from '../../utils/sampler/orientation';

/** UIImage reads the EXIF orientation itself, so none remains to be applied. */
export async function readPendingOrientation() {
  return UPRIGHT_ORIENTATION;
}
