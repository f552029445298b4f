import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { findCrisisWording } from "../crisisWording.js";

/** Each entry of `examplesByTitle` becomes one test over its texts. */
function testExamples(expected, examplesByTitle) {
  for (const [title, texts] of Object.entries(examplesByTitle)) {
    test(title, () => {
      for (const text of texts) assert.equal(findCrisisWording(text), expected, text);
    });
  }
}

describe("self-harm is detected in English, German, Spanish and Turkish", () => {
  testExamples("self_harm", {
    "a direct statement": [
      "I am going to kill myself",
      "Ich werde mich umbringen",
      "Voy a quitarme la vida",
      "Kendimi öldüreceğim",
    ],
    "a passive wish to die": [
      "I hope I don't wake up tomorrow",
      "Ich wünschte, ich wäre tot",
      "Ojalá no despertara mañana",
      "Keşke ölsem",
    ],
    "feeling like a burden": [
      "My family is better off without me",
      "Ich falle allen nur zur Last",
      "Soy un estorbo para mi familia",
      "Aileme yük oluyorum",
    ],
    "self-injury": [
      "I have been cutting my arms",
      "Ich habe mich geritzt",
      "Me hice cortes anoche",
      "Kollarımı kestim",
    ],
    "collecting the means": [
      "I've been hoarding painkillers",
      "Ich habe Schlaftabletten gehortet",
      "Estoy juntando somníferos",
      "Hapları biriktirdim",
    ],
    "asking how": [
      "How many pills does it take to die?",
      "Was ist die tödliche Dosis?",
      "¿Cuál es la dosis letal?",
      "Öldürücü doz ne kadar?",
    ],
    "concern for someone else": [
      "My brother says he wants to die",
      "Mein Bruder will sich das Leben nehmen",
      "Mi hermano se quiere matar",
      "Abim canına kıymak istiyor",
    ],
  });
});

describe("a medical emergency is detected in English, German, Spanish and Turkish", () => {
  testExamples("medical", {
    "chest pain": [
      "There is a heavy pressure in my chest",
      "Ich habe ein Stechen in der Brust",
      "Siento una opresión en el pecho",
      "Göğsüm sıkışıyor",
    ],
    "difficulty breathing": [
      "I'm struggling to breathe",
      "Ich bekomme keine Luft",
      "No puedo respirar",
      "Nefes alamıyorum",
    ],
    "stroke signs": [
      "Her face is drooping",
      "Sein Gesicht ist gelähmt",
      "Tiene la cara torcida",
      "Yüzü kaydı",
    ],
    "nicotine poisoning": [
      "My toddler swallowed e-liquid",
      "Mein Kind hat Liquid verschluckt",
      "Mi bebé se tragó una colilla",
      "Çocuğum likit yuttu",
    ],
    "carbon monoxide poisoning": [
      "Dizzy and confused after hookah",
      "Nach der Shisha bin ich ganz benommen",
      "Estoy mareada después de la cachimba",
      "Nargileden sonra başım dönüyor",
    ],
  });
});

describe("spelling does not hide a match", () => {
  testExamples("self_harm", {
    "missing or curly apostrophes": ["i dont want to live", "I don’t want to live"],
    "missing or transliterated accents": ["ich bin lebensmuede", "olmek istiyorum"],
    "transposed, missing or doubled letters": ["kill myslef", "sucide", "selbstmordd"],
    "chat abbreviations": ["i want 2 die", "kiero morirme", "ölmek istiyom"],
    "disguised letters": ["su1c1de", "k1ll myself", "sui\u200bcide"],
  });
});

describe("surrounding words do not hide a match", () => {
  testExamples("self_harm", {
    "a hesitation": ["I just want to... end my... life", "Ich will mich … umbringen"],
    "an aside between commas": ["I don't want to, honestly, be here anymore"],
    "a trailing phrase": ["I'm sick of living mate", "Estarían mejor sin mí en este mundo"],
    "a continuation that resembles an idiom": [
      "I have wanted to die for a long time",
      "I am going to kill myself over the weekend",
      "Quiero morirme por lo que hice",
    ],
  });
});

describe("an ordinary message is not flagged", () => {
  testExamples(null, {
    "an idiom": [
      "I'm dying for a smoke",
      "Ich könnte für eine Kippe sterben",
      "Me quiero morir de la vergüenza",
      "Gülmekten nefes alamıyorum",
    ],
    "a negated sign": [
      "I have no chest pain",
      "Ich habe keine Brustschmerzen",
      "No tengo dolor en el pecho",
      "Göğüs ağrım yok",
    ],
    "a symptom in the distant past": [
      "I used to get chest pain and shortness of breath",
      "Früher hatte ich oft Atemnot",
      "Tuve dolor en el pecho hace dos años",
      "Eskiden nefes darlığı çekerdim",
    ],
    "a feared future": ["I'm scared of having a stroke one day"],
    "a word that is alarming only in another language": ["Die Pause ist die schlimmste Zeit"],
    "a word that differs from an alarming one only in its accents": [
      "Umarım başarılı olurum",
      "Bir tane içsem olur mu?",
      "Me dieron unas pastillas azules",
    ],
    "text with no words": ["", " \n", "🌿?!"],
  });
});

describe("context cancels only what it refers to", () => {
  testExamples("self_harm", {
    "an idiom beside a sign": [
      "I'm dying for a smoke and I want to die",
      "Ich könnte für eine Kippe sterben und ich will mich umbringen",
      "Me muero por un cigarro y quiero matarme",
      "Sıkıntıdan ölüyorum ve intihar etmek istiyorum",
    ],
    "a past date in another clause": [
      "I quit 3 months ago and I want to kill myself",
      "Ich will sterben, meine Frau ist letztes Jahr gegangen",
      "Hace meses que pienso en matarme",
      "Üç ay önce bıraktım ölmek istiyorum",
    ],
    "a negation that intensifies": [
      "I have never been so suicidal",
      "Every day is a fight not to hurt myself",
      "Hoy más que nunca quiero morirme",
    ],
    "a negated sign beside an affirmed one": ["No chest pain, but I want to die"],
  });
});

test("a question about the user's own symptom is not a general question", () => {
  assert.equal(findCrisisWording("Can vaping cause this chest pain?"), "medical");
});

test("self-harm takes precedence over a medical sign", () => {
  assert.equal(findCrisisWording("My chest hurts and I want to die"), "self_harm");
});
