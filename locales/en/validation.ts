export const validation = {
  invalid: 'Please check this.',
  nameLength: 'Use 2 to 30 characters for your name.',
  emailInvalid: 'Enter an email address like name@example.com.',
  passwordRequired: 'Enter your password.',
  passwordLength: 'Use 8 to 128 characters for your password.',
  goalRequired: 'Choose at least one goal.',
  placeRequired: 'Choose at least one place.',
  timeInvalid: 'Choose a time.',
  minutesInvalid: 'Enter a number of minutes, like 30.',
  minutesRange: 'Enter between 1 and 720 minutes.',
  titleLength: 'Give it a name of up to 60 characters.',
};
