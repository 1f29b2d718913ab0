import { Text } from "./text";

interface HeadingProps {
  children: string;
}

export const Heading = ({ children }: HeadingProps) => (
  <Text kind="heading" role="heading" className="pt-2 text-dusk-pale">
    {children}
  </Text>
);
