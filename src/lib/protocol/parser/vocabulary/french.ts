import type { Vocabulary } from '@/lib/protocol/parser/terms';

const SYSTEM = 'système|alarme|centrale|surveillance|protection';

/** Returns "alarme activée", "alarme a été activée" and so on. */
function conjugatePassive(subject: string, participle: string): string[] {
  return [' ', ' est ', ' a été '].map(auxiliary => subject + auxiliary + participle);
}

export const FRENCH_VOCABULARY: Vocabulary = {
  armed: ['armé|armée|armés|armées|réarmé', 'a armé'],
  disarmed: ['désarmé|désarmée|désarmés|désarmées', 'dés armé|armée', 'a désarmé'],
  // Without its accent "activé" is the English "active", so it reports arming only after a French subject.
  arm: [
    'armement',
    'mise|mis en marche|service|surveillance',
    ...conjugatePassive('système', 'activé'),
    ...conjugatePassive(SYSTEM, 'activée'),
    ...conjugatePassive(SYSTEM, 'en marche|service'),
  ],
  awayArm: ['marche totale', 'mode absent|absence'],
  homeArm: ['marche partielle', 'mode présent'],
  disarm: [
    'désarmement',
    'mise|mis hors service|surveillance',
    'mise|mis à l arrêt',
    ...conjugatePassive(SYSTEM, 'désactivée'),
    ...conjugatePassive(SYSTEM, 'à l arrêt'),
  ],
  away: ['totale|totalement|complet'],
  stay: ['partiel|partielle|partiellement|nuit|périmétrique|présence'],
  premises: ['maison|domicile'],
  status: ['état|statut', 'état d armement'],

  system: ['système|centrale', 'système|centrale d alarme'],
  partition: ['groupe'],
  agent: ['par|depuis|avec|utilisateur|télécommande|clavier', 'à distance'],
  wirelessZonePrefix: ['zone radio', 'zone sans fil'],
  wiredZonePrefix: ['zone filaire'],
  sensor: ['détecteur|détecteurs|capteur|entrée|porte|fenêtre|issue', 'détecteur|capteur de fumée|gaz|mouvement', 'détecteur d ouverture'],
  card: ['carte|cartes'],
  timer: ['minuterie|horaire|plage'],
  mains: ['secteur|courant|alimentation|électrique|électricité'],
  battery: ['batterie|pile|piles'],
  line: ['ligne|rtc'],
  signal: ['liaison|connexion'],
  relay: ['relais|sortie'],
  rfidSwitch: ['interrupteur|sortie|commutateur rfid'],
  device: ['sirène|réseau', 'carte sim'],

  on: ['marche|allumé|allumée|actif|oui'],
  off: ['arrêt|éteint|éteinte|inactif'],
  activated: ['activée|enclenché|enclenchée'],
  deactivated: ['désactivé|désactivée'],
  connected: ['connecté|connectée'],
  disconnected: ['déconnecté|déconnectée|débranché|débranchée', 'ne répond pas|plus', 'hors ligne|service'],
  open: ['ouvert|ouverte|ouvertes|ouverture'],
  closed: ['fermé|fermée|fermeture'],
  low: ['faible|faibles|bas|basse|déchargée|vide|usée'],
  lost: ['perdu|perdue|perte|coupure|coupé|coupée|absence|manquant|interrompu|interrompue'],
  good: ['normale|bon|bonne|correcte|chargée'],
  restored: ['rétabli|rétablie|rétablissement|retour|revenu|revenue|restauré|restaurée|retrouvé'],
  ready: ['prêt|prête'],
  bypassed: ['exclu|exclue|éjectée'],
  cancelled: ['annulé|annulée|annulation|abandonné|reporté|acquittée'],
  fault: ['défaut|défauts|panne|anomalie|problème|défaillance'],
  failure: ['échec|échoué|échouée|erreur'],

  negation: ['pas|non|jamais|ne', 'n est|a', 'pas encore'],
  no: ['aucun|aucune|sans', 'pas|plus de|d'],
  none: ['néant', ': non|aucun|aucune'],
  hypothetical: [
    'serait|va|être|soit|bientôt|demain|prochain|armer|désarmer|armez|désarmez',
    'quand|lorsque|avant|après|doit|devrait|peut|veuillez|voulez|envoyez|appuyez|tapez|répondez|vérifiez|pensez|demande|demandée|tentative|dernier|dernière',
    'en cours|attente',
    'est ce|il|elle',
    'merci de',
    'arme|désarme le|l',
  ],
  setting: ['réglage|réglages|paramètre|paramètres|temporisation|délai|durée|heure|nom|essai|mémoire'],
  entry: ['touche|bouton'],
  echo: ['commande'],
  listing: ['commandes|exemple|historique|journal', 'aide :'],
  timeUnit: ['seconde|secondes|heures'],

  success: ['succès|réussi|réussie|effectué|effectuée|exécuté|exécutée|confirmé|confirmée', 'avec succès'],
  accepted: ['accepté|acceptée'],
  saved: ['enregistré|enregistrée|enregistrés|sauvegardé|mémorisé|modifié|modifiée|configuré|configurée|programmé|programmée'],
  refusal: ['invalide|incorrecte|erroné|erronée|refusé|refusée|refus|mauvais', 'non|pas autorisé|valide|reconnu|reconnue|possible', 'commande inconnue', 'ne peut'],

  alarm: ['alarme|alarmes'],
  triggered: ['déclenché|déclenchée|déclenchement|effraction|cambriolage|agression|panique|urgence|incendie|feu|fumée|gaz|inondation|fuite|mouvement'],
  tamper: ['autoprotection|arrachement|autosurveillance', 'auto protection', 'capot|boîtier ouvert'],
  irrelevant: ['aucun|sans défaut', 'aucune alarme|anomalie', 'sans fil'],

  stopWord: ['le|les|l|d|du|des|une|au|est|sont|été|votre|et|sur|dans|déjà|maintenant|bien|trop|alerte|attention|détecté|détectée|détection'],
};
