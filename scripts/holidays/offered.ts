const codes = (list: string): string[] => list.trim().split(/\s+/);

/** The tests compare these with independent dates. */
const CHECKED = codes(`
  AT AU-ACT AU-NSW AU-NT AU-QLD AU-SA AU-TAS AU-VIC AU-WA BR CA-AB CA-BC CA-ON CA-QC CH-BE CH-GE CH-TI
  CH-VD CH-ZH DE DE-BB DE-BE DE-BW DE-BY DE-HB DE-HE DE-HH DE-MV DE-NI DE-NW DE-RP DE-SH DE-SL DE-SN DE-ST
  DE-TH DK ES FI FR GB-ENG GB-NIR GB-SCT GB-WLS IE IT JP KR MX NL NO NZ PL SE SG TR TW US ZA
`);

const AGREE_WITH_A_SECOND_SOURCE = codes(`
  AD BE BJ BL CF CG CI CK CL CO CW CY CZ EE GF GH HR IL IS JE JM LR LS LT LU MK MT MZ NC PA PE PF PK PM PT
  RE RO SI SJ SM SN UG WF YT
`);

/** date-holidays is known to lack some of their holidays. */
export const INCOMPLETE = codes(`
  AO AR AS AX BB BF BG BI BO BW BY CM CU DJ DZ GA GE GG GP GQ GR HU IN KM LV LY MC MD ML MQ NE PH RS RU RW
  SA SC SK SL SO ST SV TD TH TN TO UZ VA VC VE XK
`);

export const OFFERED = [...CHECKED, ...AGREE_WITH_A_SECOND_SOURCE, ...INCOMPLETE].sort();
