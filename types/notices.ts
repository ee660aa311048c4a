/** The packages that share one license text. */
export interface ThirdPartyNotice {
  packageNames: string[];
  /** An SPDX expression. */
  license: string;
  /** Empty for a package that ships no license file. */
  text: string;
}
