import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { shrinkTo } from "@/domain/waypoints/photo-size";

export type PhotoSource = "camera" | "library";

export class CameraDenied extends Error {}

/** Always encoded anew, which also drops the camera's own GPS tags. */
const prepare = async (
  result: ImagePicker.ImagePickerResult,
): Promise<string | null> => {
  if (result.canceled) return null;
  // Rendered first, as only then are its width and height the upright ones.
  const upright = await ImageManipulator.manipulate(
    result.assets[0].uri,
  ).renderAsync();
  const size = shrinkTo(upright.width, upright.height);
  const image = size
    ? await ImageManipulator.manipulate(upright).resize(size).renderAsync()
    : upright;
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 }))
    .uri;
};

/** The address of a temporary copy, or null if the user backed out. */
export const pickPhoto = async (
  source: PhotoSource,
): Promise<string | null> => {
  if (source === "library")
    return prepare(await ImagePicker.launchImageLibraryAsync());
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted)
    throw new CameraDenied();
  return prepare(await ImagePicker.launchCameraAsync());
};

/** The photo that was being picked when Android closed the app to free memory. */
export const recoverPhoto = async (): Promise<string | null> => {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? prepare(result) : null;
};
