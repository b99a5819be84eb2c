import { getGivenName, getInitials } from '@/domain/accounts/person-name';

describe.each([
  ['Yohanes', 'Y', 'Yohanes'],
  ['ayu lestari', 'AL', 'ayu'],
  ['Dewi Ayu Kartika', 'DK', 'Dewi'],
  ['Dr. Ir. Sri Wahyuni, M.Kom.', 'SW', 'Sri'],
  ['Dr.Ir.Sri Wahyuni,M.Kom', 'SW', 'Sri'],
  ['Dr Ir Sri Wahyuni MKom', 'SW', 'Sri'],
  ['DR. SRI WAHYUNI , S.KOM', 'SW', 'SRI'],
  ['Sri Wahyuni M. Kom.', 'SW', 'Sri'],
  ['Sri Wahyuni S.I.Kom.', 'SW', 'Sri'],
  ['Prof. Dr. Hj. Siti Aminah, M.Pd.', 'SA', 'Siti'],
  ['Drs. H. Ahmad Dahlan', 'AD', 'Ahmad'],
  ['Dr. (H.C.) K.H. Ahmad Dahlan Lc.', 'AD', 'Ahmad'],
  ['Dr.-Ing. Budi Utomo S.T. M.Eng. IPM', 'BU', 'Budi'],
  ['Dr.rer.nat. Budi Utomo', 'BU', 'Budi'],
  ['Budi Utomo ST MT', 'BU', 'Budi'],
  ['Assoc. Prof. Yohanes PhD', 'Y', 'Yohanes'],
  ['M. Rizky', 'MR', 'Rizky'],
  ['M.Rizky', 'MR', 'Rizky'],
  ['Muh. Rizky Pratama', 'MP', 'Rizky'],
  ['Muh Rizky Pratama', 'MP', 'Rizky'],
  ['Andi M. Taufik', 'AT', 'Andi'],
  ['I Made Wirawan', 'MW', 'Made'],
  ['I Gusti Ngurah Putra', 'GP', 'Gusti'],
  ['Dr. Ni Luh Sari, M.Si.', 'LS', 'Luh'],
  ['Nia Ramadhani', 'NR', 'Nia'],
  ['Irma Drajat', 'ID', 'Irma'],
  ['Eng Hian', 'EH', 'Eng'],
  ['Lim Meng', 'LM', 'Lim'],
  ["Ma'ruf Al-Fatih", 'MA', "Ma'ruf"],
  ['E\u0301mile Irène', 'ÉI', 'Émile'],
  ['🌸Ayu❤️ Lestari 🎓', 'AL', 'Ayu'],
  ['🌸', '🌸', '🌸'],
  ['Prof', 'P', 'Prof'],
  ['', '', ''],
])('fullName=%j', (fullName, expectedInitials, expectedGivenName) => {
  it(`has the initials "${expectedInitials}"`, () => {
    expect(getInitials(fullName)).toBe(expectedInitials);
  });

  it(`has the given name "${expectedGivenName}"`, () => {
    expect(getGivenName(fullName)).toBe(expectedGivenName);
  });
});
