export default {
  allow: 'Permitir',
  notNow: 'Agora não',
  camera: {
    title: 'Usar a câmera',
    reason: 'Para fotografar notas, motos e paradas, e para ler códigos QR.',
    deniedTitle: 'Câmera sem permissão',
    deniedMessage:
      'Você ainda pode escolher fotos da galeria e digitar códigos. Para usar a câmera, libere nos ajustes.',
  },
  photos: {
    title: 'Usar suas fotos',
    reason: 'Para anexar as fotos que você escolher. As outras ficam só no seu celular.',
    deniedTitle: 'Fotos sem permissão',
    deniedMessage: 'Você ainda pode fotografar na hora. Para usar a galeria, libere nos ajustes.',
  },
  location: {
    title: 'Usar sua localização',
    reason: 'Para achar oficinas por perto, traçar rotas e marcar check-ins, só com o app aberto.',
    deniedTitle: 'Localização sem permissão',
    deniedMessage:
      'Você ainda pode escolher uma cidade. Para usar sua posição, libere nos ajustes.',
  },
  notifications: {
    title: 'Receber avisos',
    reason: 'Para lembrar da manutenção e avisar sobre seus agendamentos e clubes.',
    deniedTitle: 'Avisos sem permissão',
    deniedMessage:
      'As novidades continuam aparecendo dentro do app. Para receber lembretes, libere nos ajustes.',
  },
};
