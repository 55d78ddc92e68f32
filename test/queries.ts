import { screen } from '@testing-library/react-native';
import { Image, type ImageProps, type ImageSource } from 'expo-image';

export type Element = typeof screen.root;

interface HostNode {
  type: string;
  children: (HostNode | string)[] | null;
}

function collectStrings(node: HostNode | string): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(collectStrings);
}

/** A browser draws such a string, and a phone reports an error. */
export function listStringsOutsideText(): string[] {
  return [(screen.toJSON() as HostNode | HostNode[] | null) ?? []].flat().flatMap(collectStrings);
}

/** Returns the address, headers and cache policy of each image that the app loads from the API. */
export function listImages(): (ImageSource & Pick<ImageProps, 'cachePolicy'>)[] {
  return screen.UNSAFE_queryAllByType(Image).map(({ props }: { props: ImageProps }) => ({
    ...(props.source as ImageSource),
    cachePolicy: props.cachePolicy,
  }));
}
