// A string value ends at the quote before the next key or the end of its record. The length
// bound keeps the search linear in a body that has no such quote.
const STRING_FIELD_PATTERN = /("\w+"\s*:\s*")(.{0,2000}?)(?="\s*(?:,\s*"\w+"\s*:|\}\s*[,\]]))/gs;
const ESCAPE_OR_QUOTE_PATTERN = /\\(?:["'\\/bfnrt]|u[\da-fA-F]{4})?|"/g;
const REPLACEMENT_BY_INVALID_TOKEN = { '"': '\\"', '\\': '\\\\', "\\'": "'" };

const escapeStringValue = (value) =>
  value.replace(ESCAPE_OR_QUOTE_PATTERN, (token) => REPLACEMENT_BY_INVALID_TOKEN[token] ?? token);

/** Repairs the control characters, invalid escapes and unescaped quotes of GDELT's JSON strings. */
export const repairJson = (text) =>
  text
    .replace(/\p{Cc}/gu, ' ')
    .replace(STRING_FIELD_PATTERN, (field, prefix, value) => prefix + escapeStringValue(value));
