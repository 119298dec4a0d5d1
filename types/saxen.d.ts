// The package ships no types. These cover what the app uses of it.
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      listener: (name: string, getAttributes: () => Record<string, string>) => void,
    ): this;
    on(event: 'closeTag', listener: () => void): this;
    on(event: 'text' | 'cdata', listener: (text: string) => void): this;
    /** Throws when the XML is not well formed. */
    parse(xml: string): void;
  }
}
