export const IDIOMS = {
  figuresOfSpeech: `
    für eine|ne|einen|nen .. sterben, sterben für !immer|mich, überdosis an|von? @treat
    vor langeweile|scham|lachen|hunger|neid|peinlichkeit .. sterben|umgekippt|keine_luft
    lachen|gelacht|lachte ... keine|kaum luft
    fast|beinahe|halben einen|nen? *infarkt|schlaganfall, *infarkt $? wenn|bei_den|bei_dem
    von der brust reden, zur brust, fühle|fühl mich .. ohnmächtig, ohnmächtig gegenüber
    frau|mann|mutter|vater|freundin|freund|chef|arzt|ärztin bringt mich um $? wenn
    sozialer|beruflicher selbstmord
    frau|mann|freundin|freund|mutter|vater|chef|eltern|sie|er|entzug|verlangen|rauchen|zigaretten|kippen|das wird|würde|werden|würden mich umbringen
    nase .. keine|kaum|schlecht luft, luft durch die nase, vor müdigkeit .. umgekippt
    tot umfallen, lieber sterben als
    plan|vorsatz|welt|system|disziplin|willenskraft .. zusammengebrochen, kotzt mich
    bauch|magen|wade krampft, in den|allen|die ritzen, könnte|zum kotzen, bricht mir das herz
    am boden zerstört, @dependant hat mich, lieber sterbe ich als
    schlag*|schlägt ich|er|sie? mich|sich ... herum|rum|durch|gut|wacker|tapfer
    schlag* ... aus dem kopf, spring* .. dusche, häng* .. mich .. an kleinigkeit*|detail*
    blutet das herz
    ist|war kein leben, um länger|besser zu leben, *gesund|gesünder|rauchfrei zu? leben
    nicht gerade|besonders`,
  aboutSmoking: `
    selbstmord auf raten
    mich .. langsam|damit|mit_@smoking|mit_dem_rauchen .. umbringen|umzubringen & @smoking
    an *krebs|copd|rauchen sterben
    abschiedsbrief an die|meine|das zigarette*|kippe*|sucht|rauchen|nikotin|vape
    alt|gesund|nichtraucher* sterben, als raucher* .. leben|weiterleben, @complement leben
    nicht mehr leben wie, leben ohne .. sinnlos, ohne|keine @hookah, @hookah aufgehört
    so kann|will ich nicht mehr? weiterleben|leben & @smoking
    kann|will so nicht mehr? weiterleben|leben $ .. abhängig|süchtig|@smoking
    @smoking hätte*|hat|haben mich fast|beinahe? umgebracht, leb_wohl|lebewohl|tschüss $? @smoking
    als ans|übers|an_die|eine @smoking`,
  mishaps: `
    beim kochen|*sport|rasieren|joggen|training|*ball|*schneiden|laufen|basteln .. verletzt|geschnitten|verbrannt
    versehen|versehentlich .. verletzt|geschnitten, muskelkater .. @chest
    @chest .. freier|frei|leichter|besser, zahnarzt .. taub, druck auf|bei|in der arbeit
    ich|habe .. *kaugummi* gekaut, habe ich .. *kaugummi* gekaut
    @treat|abend|mittag getrunken|gegessen
    mit dem|meinem|meiner|den|der @dependant
    alle|ganze & plan|verordnet|verschrieben|regelmäßig|startpackung|erste*_woche|brav & genommen
    holt mich ... ein @end
    blut abgenommen|abnehmen|gespendet|spenden, zahnfleisch ~ blutet`,
  streakReports: `tag|woche # ohne? @smoking, # tage|wochen ohne? @smoking`,
};
