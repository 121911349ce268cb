declare module 'flow-remove-types' {
  export default function removeFlowTypes(
    source: string,
    options: { ignoreUninitializedFields: boolean }
  ): { toString(): string };
}
