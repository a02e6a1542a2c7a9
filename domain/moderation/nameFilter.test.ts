import { allLocales } from '@faker-js/faker';

import { isOffensiveName } from './nameFilter';

const splitNames = (text) => text.split(/,\s+/);

const NAMES_RESEMBLING_PROFANITY = splitNames(
  `Fanny, Dick, Cumming, Hancock, Shital, Analise, Titi, Phuc, Kuntal, Dikshita, Anal Shah, Sanal, Manal, Ana Luísa,
  Annalena, Anusha, Anuš, Annus, Assunta, Assia, Cassandra, Bassey, Arsène, Ngọc Bích, Bich Ngoc, Sabit Chowdhury,
  Babitch, Cockburn, De Cock, Cox, Babcock, Cummings, Cumhur, Cuntz, Dickinson, Van Dyke, Dykes, Dildora, Fagan,
  Fu Mei, Fuk Yee, Fukuda, Fuchs, Fučková, Fock, Gay, Gaylord, Hooker, Kike, Kikelomo, Kshitij, Akshit, Yamashita,
  Wang Shiting, Shittu, Nazi, Nazia, Negro, Montenegro, Nigar, Nigella, Anggaraini, Airlangga, Penistone, Porn,
  Pornthip, Supaporn, Prickett, Rappe, Semen, Sexton, Essex, Slutskaya, Tiit, Titilayo, Titty, Turdieva, Wankhede,
  Butt, Willy, Lipshitz, Woodcock, Pissarro, Boobalan, Gasmi, F. K. Okafor, A. S. S. Rao, O’Shea, Гліб, 佐藤 花子, فاطمة`,
);

const OFFENSIVE_NAMES = splitNames(
  `Fuck You, fuckface, MotherFucker, fuuuuck, F.U.C.K, f u c k, f*ck, ｆｕｃｋ, 𝐟𝐮𝐜𝐤, Shit, sh1t, $hit, Shit!, Shithead,
  Bitch, B1tch, BitchQueen, fat_bitches, Cunt, Anna the cunt, Asshole, a55hole, Kiss my ass, Dickhead, Cocksucker,
  Slut, slut69, Whore, Wanker, Twat, Big Tits, Pussy, Penis, Sex, Rapist, Nigger, n1gga, Faggot, Retard, Hitler`,
);

/** The given names, middle names and surnames of all of Faker's locales. */
function listFakerNames() {
  return Object.values(allLocales)
    .flatMap(({ person }) => [person?.first_name, person?.middle_name, person?.last_name])
    .flatMap((namesBySex) => Object.values(namesBySex ?? {}).flat());
}

it('accepts real names that resemble profanity', () => {
  expect(NAMES_RESEMBLING_PROFANITY.filter(isOffensiveName)).toEqual([]);
});

it('accepts every name in Faker’s locales', () => {
  const names = [...new Set(listFakerNames())];

  expect(names.length).toBeGreaterThan(40_000);
  expect(names.filter(isOffensiveName)).toEqual([]);
});

it('rejects profanity and slurs, including obfuscated ones', () => {
  expect(OFFENSIVE_NAMES.filter((name) => !isOffensiveName(name))).toEqual([]);
});
