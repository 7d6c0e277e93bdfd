export const INTRODUCTION =
  'The committee met in March to review how the harbour dues had been collected since the reform.';
export const BEFORE =
  'Most shipping firms told the auditors that they had passed the extra cost on to their customers.';
export const QUOTE = 'The levy cut emissions by 12 percent within three years of its introduction.';
export const AFTER =
  'Smaller ports, which were exempt until last winter, saw no comparable movement in their figures.';
export const CONCLUSION =
  'A second survey is planned for the autumn, when the new ferries will have entered regular service.';
export const UNRELATED = [
  'Visitors can book guided walks along the old sea wall from any kiosk near the lighthouse.',
  'Heavy rain delayed work on a footbridge, whose opening has now slipped into next July.',
];
