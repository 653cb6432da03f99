import type { Vocabulary } from '@/lib/protocol/parser/terms';

const AUXILIARIES = ['está|fue|queda', 'ha sido', 'se ha'];

/** Returns "alarma conectada", "alarma ha sido conectada" and so on. */
function conjugateAlarm(participle: string): string[] {
  return [`alarma ${participle}`, `${participle} la|su alarma`, ...AUXILIARIES.map(auxiliary => `alarma ${auxiliary} ${participle}`)];
}

export const SPANISH_VOCABULARY: Vocabulary = {
  armed: ['armado|armada|armados|armadas|rearmado', 'se armó', ...conjugateAlarm('conectada|conectado')],
  disarmed: ['desarmado|desarmada|desarmados|desarmadas', 'des armado|armada', 'se desarmó', ...conjugateAlarm('desconectada|desconectado|desactivada')],
  arm: ['sistema conectado'],
  awayArm: ['conexión total'],
  homeArm: ['conexión parcial|perimetral'],
  disarm: ['sistema desconectado', 'desconexión total'],
  away: ['total|totalmente|ausente', 'fuera de casa'],
  stay: ['parcial|parcialmente|perimetral|perímetro|noche|nocturno|interior|presente'],
  premises: ['casa|hogar'],
  mode: ['modo'],
  status: ['estado', 'estado de armado'],

  system: ['sistema|central|centralita|equipo', 'sistema|central|panel de alarma|seguridad'],
  partition: ['partición|particiones|grupo'],
  agent: ['por|desde|mediante|con|usuario|mando|teclado|remoto'],
  wirelessZonePrefix: ['zona', 'zona inalámbrica'],
  wiredZonePrefix: ['zona cableada|alámbrica'],
  sensor: ['sensores|detectores|zonas|entrada|puerta|ventana', 'sensor|detector de humo|gas|movimiento|inundación|incendio'],
  card: ['tarjeta|tarjetas|llavero'],
  timer: ['temporizador|temporizadores|horario|horarios'],
  phoneNumber: ['número|números|teléfono'],
  mains: ['red|corriente|alimentación|energía|luz|suministro|electricidad|eléctrico|eléctrica|ca'],
  battery: ['batería|baterías|pila|pilas'],
  voltage: ['voltaje|tensión'],
  line: ['línea', 'línea de teléfono'],
  signal: ['señal|conexión|comunicación|contacto|cobertura|supervisión'],
  relay: ['relé|salida'],
  rfidSwitch: ['interruptor|salida rfid'],
  device: ['sirena|fusible|módulo', 'red gsm|móvil|wifi', 'tarjeta sim'],

  on: ['encendido|encendida|activo|activa', ': sí'],
  off: ['apagado|apagada|inactivo|inactiva'],
  activated: ['activado|activada'],
  deactivated: ['desactivado|desactivada'],
  enabled: ['habilitado|habilitada'],
  disabled: ['deshabilitado|deshabilitada|inhabilitado'],
  connected: ['conectado|conectada|disponible'],
  disconnected: ['desconectado|desconectada', 'no responde'],
  open: ['abierto|abierta|abiertas|apertura'],
  closed: ['cerrado|cerrada|cerradas|cierre'],
  low: ['bajo|baja|débil|agotada|descargada'],
  lost: ['perdido|pérdida|corte|cortado|cortada|caída|falta|ausencia|interrumpido|interrumpida'],
  good: ['buena|cargada'],
  restored: ['restablecido|restablecida|restablecimiento|restaurado|restaurada|restauración|recuperado|recuperada|recuperación|retorno|vuelta|vuelto|fin'],
  ready: ['listo|lista|preparado'],
  bypassed: ['anulada|anuladas|excluida'],
  cancelled: ['cancelado|cancelada|cancelación|anulado|abortado|aplazado'],
  fault: ['fallo|fallos|falla|avería|averías|problema|problemas'],
  // Portuguese shares "armado", so its "falha", "falhou" and "não" must void that keyword too.
  failure: ['fallido|fallida|fallado|falha|falhou'],

  negation: ['nunca|tampoco|ni|não', 'no se|está|ha|fue'],
  no: ['sin|ningún|ninguna', 'no hay'],
  none: ['ninguno', ': ninguna'],
  hypothetical: [
    'será|sería|estará|quedará|ser|estar|siendo|armará|desarmará|armando|desarmando|armar|desarmar|pendiente|espere|mañana|próximo',
    'si|cuando|mientras|hasta|antes|debe|debería|puede|quizás|desea|envíe|enviar|pulse|responda|intento|solicitud|solicitado|solicitada',
    'compruebe|verifique|recuerde|asegúrese|último|última|ayer',
    'por favor',
    'en curso|proceso',
    'arme|desarme el|la|su',
  ],
  setting: ['ajuste|ajustes|configuración|retardo|retraso|tiempo|hora|nombre|prueba|memoria'],
  entry: ['tecla|botón|mensaje'],
  echo: ['comando|orden'],
  listing: ['comandos|ejemplo|historial', 'ayuda :'],
  timeUnit: ['seg|segundos|minuto|minutos|horas'],

  success: ['éxito|exitoso|exitosa|exitosamente|correcto|correcta|correctamente|realizado|realizada|completado|confirmado|ejecutado|hecho', 'con éxito'],
  accepted: ['aceptado|aceptada'],
  saved: ['guardado|guardada|guardados|guardadas|configurado|configurada|programado|programada|actualizado|actualizada|cambiado|cambiada|registrado|registrada'],
  refusal: [
    'incorrecto|incorrecta|inválido|inválida|erróneo|errónea|denegado|rechazado|rechazada|imposible',
    'no válido|válida|permitido|autorizado|reconocido|posible|puede|pudo',
    'no se puede|pudo',
    'no se ha podido',
    'no es|fue posible',
    'comando desconocido',
    'fallo al',
  ],

  alarm: ['alarma|alarmas'],
  alarmOn: conjugateAlarm('activada|activado'),
  triggered: ['intruso|robo|atraco|pánico|emergencia|incendio|fuego|humo|inundación|fuga|movimiento|disparo|disparada|disparado|salto|coacción'],
  tamper: ['sabotaje|manipulación|antisabotaje', 'tapa abierta'],
  powerFail: ['apagón'],
  irrelevant: ['sin fallos|averías|problemas|alarmas|incidencias'],

  unknown: ['mano armada'],
  stopWord: ['el|la|los|las|un|una|de|del|en|al|es|está|están|ha|sido|fue|se|ya|ahora|su|y|muy|aviso|alerta|atención|detectado|detectada'],
};
