import { View, type ViewProps } from "react-native";
import { twMerge } from "tailwind-merge";

export const Card = ({ className, ...props }: ViewProps) => (
  <View
    className={twMerge("gap-3 rounded-card bg-panel p-4", className)}
    {...props}
  />
);
