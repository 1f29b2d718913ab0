import { Image } from "react-native";

interface PhotoProps {
  uri: string | undefined;
  label: string;
}

export const Photo = ({ uri, label }: PhotoProps) =>
  uri ? (
    <Image
      source={{ uri }}
      accessible
      aria-label={label}
      resizeMode="contain"
      className="h-56 w-full rounded-card bg-panel"
    />
  ) : null;
