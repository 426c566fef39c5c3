export default { en: {}, sv: {} };
