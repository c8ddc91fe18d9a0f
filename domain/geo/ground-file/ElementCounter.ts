import {
  assertStandCount,
  GroundFileError,
  MAX_XML_ELEMENT_COUNT,
} from '../GroundFileError';

const STAND_TAGS = ['wpt', 'Point'];

/**
 * Checks the limits while the XML is parsed, so that a file above them is
 * refused without reading it all. The entries of a KMZ share one counter.
 */
export class ElementCounter {
  private elementCount = 0;
  private standCount = 0;

  countElement(tagName: string): void {
    this.elementCount += 1;
    if (this.elementCount > MAX_XML_ELEMENT_COUNT) {
      throw new GroundFileError(
        'tooManyElements',
        `elementCount exceeds MAX_XML_ELEMENT_COUNT ${MAX_XML_ELEMENT_COUNT}`,
      );
    }
    if (STAND_TAGS.includes(tagName)) {
      this.standCount += 1;
      assertStandCount(this.standCount);
    }
  }
}
